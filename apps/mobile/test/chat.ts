import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';

import { press, typeText } from './render-screen';

/** GiftedChat renders nothing until it has been measured, and Jest has no layout. */
export async function measureChat() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), 'layout', { nativeEvent: { layout } });
}

export async function sendMessage(text: string) {
  await typeText('Message to the assistant', text);
  await press('Send');
}
