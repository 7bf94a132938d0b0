import type { HostInstance } from 'react-native';

export interface ScreenReaderService {
  /** Moves VoiceOver's or TalkBack's cursor to `view`. Does nothing while they are off. */
  focusView(view: HostInstance): void;
}
