import type { PropsWithChildren } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Always shows its content. The app's Sheet mounts it only while the sheet is open. */
export default function BottomSheet({ children }: PropsWithChildren) {
  return children;
}
