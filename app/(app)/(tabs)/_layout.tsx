import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/src/features/home/components/TabBar';
import { WorkspaceHeader } from '@/src/features/home/components/WorkspaceHeader';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Screen } from '@/src/shared/layout/Screen';

export default function WorkspaceTabsLayout(): ReactNode {
  const workspace = useCurrentWorkspace();

  return (
    <Screen header={<WorkspaceHeader />} isScrollable={false}>
      <Tabs
        key={workspace.id}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="requests" />
        <Tabs.Screen name="documents" />
        <Tabs.Screen name="messages" />
      </Tabs>
    </Screen>
  );
}
