export { redirectSystemPath } from '@/src/device/system-links';
