import auth from './zh-Hans/auth.json';
import capture from './zh-Hans/capture.json';
import common from './zh-Hans/common.json';
import documents from './zh-Hans/documents.json';
import errors from './zh-Hans/errors.json';
import home from './zh-Hans/home.json';
import messages from './zh-Hans/messages.json';
import notifications from './zh-Hans/notifications.json';
import profile from './zh-Hans/profile.json';
import requests from './zh-Hans/requests.json';
import settings from './zh-Hans/settings.json';
import uploads from './zh-Hans/uploads.json';
import workspaces from './zh-Hans/workspaces.json';

export const chineseText = {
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
