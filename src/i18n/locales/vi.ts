import auth from './vi/auth.json';
import capture from './vi/capture.json';
import common from './vi/common.json';
import documents from './vi/documents.json';
import errors from './vi/errors.json';
import home from './vi/home.json';
import messages from './vi/messages.json';
import notifications from './vi/notifications.json';
import profile from './vi/profile.json';
import requests from './vi/requests.json';
import settings from './vi/settings.json';
import uploads from './vi/uploads.json';
import workspaces from './vi/workspaces.json';

export const vietnameseText = {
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
