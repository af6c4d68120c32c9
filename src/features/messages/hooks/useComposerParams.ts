import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { REQUEST_TOPICS } from '@/src/features/requests/lib/request-topic';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

import { useMessageStores } from './useMessageStores';

type ComposerParams = Partial<Record<'documentId' | 'requestId' | 'topic', string>>;

/** Moves the document or request of "Ask about this" from the route into the draft, once. */
export function useComposerParams(onApplied: () => void): void {
  const { t } = useTranslation();
  const params = useLocalSearchParams<ComposerParams>();
  const requests = useRequests(useCurrentWorkspace().id).items;
  const { isRestored, updateDraft, suggestText } = useStore(useMessageStores().composer);
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, object>>>();
  const hasParams = Boolean(params.documentId ?? params.requestId);

  const applyParams = useEffectEvent(() => {
    const request = requests.find(({ id }) => id === params.requestId);
    const topic = REQUEST_TOPICS.find((name) => name === params.topic);
    if (request && topic) suggestText(t(`messages.suggestions.${topic}`, { title: request.title }));
    if (params.documentId) updateDraft({ documentId: params.documentId });
    navigation.replaceParams({});
    // The tabs' own route holds a copy, which would apply again after a switch of firm.
    navigation.getParent()?.replaceParams({});
    onApplied();
  });

  useEffect(() => {
    if (!hasParams || !isRestored) return;
    // The navigator can commit the parameters after this effect, which would undo their removal.
    const timer = setTimeout(applyParams, 0);
    return () => clearTimeout(timer);
  }, [hasParams, isRestored]);
}
