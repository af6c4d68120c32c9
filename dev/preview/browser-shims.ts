import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web reads the window size here. The app's window is the phone-sized body.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
  scale: { value: 1 },
});
