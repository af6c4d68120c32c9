import auth from './en-AU/auth.json';
import capture from './en-AU/capture.json';
import common from './en-AU/common.json';
import documents from './en-AU/documents.json';
import errors from './en-AU/errors.json';
import home from './en-AU/home.json';
import messages from './en-AU/messages.json';
import notifications from './en-AU/notifications.json';
import profile from './en-AU/profile.json';
import requests from './en-AU/requests.json';
import settings from './en-AU/settings.json';
import uploads from './en-AU/uploads.json';
import workspaces from './en-AU/workspaces.json';

export const englishText = {
  auth,
  capture,
  common,
  documents,
  errors,
  home,
  messages,
  notifications,
  profile,
  requests,
  settings,
  uploads,
  workspaces,
};
