import { BackHandler, TextInput } from 'react-native';

import { emulateFontScale } from './font-scale';

// BottomSheetTextInput calls these two functions, which react-native-web does not define.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
});
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode() {
      return this;
    },
  });
}

// react-native-web reads the window size here. The app's window is the phone-sized body.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
  scale: { value: 1 },
});

// Escape acts as Android's back button: the newest handler runs first and can consume the press.
const backPressHandlers = new Set<() => unknown>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => unknown) {
    backPressHandlers.add(handler);
    return { remove: () => backPressHandlers.delete(handler) };
  },
});

window.addEventListener(
  'keydown',
  ({ key }) => {
    if (key === 'Escape') {
      [...backPressHandlers].reverse().some((handler) => handler());
    }
  },
  { capture: true },
);

// NetInfo listens to the "online" and "offline" events only when this property is absent.
Object.defineProperty(navigator, 'connection', { value: undefined });

const fontScale = localStorage.getItem('preview.fontScale');
if (fontScale !== null) {
  emulateFontScale(Number(fontScale));
}
