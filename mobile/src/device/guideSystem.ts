// The app's own native module (GuideSystem in android/ and ios/), for what no library offers.
import { NativeModules } from 'react-native';

interface GuideSystem {
  uptimeMs(): number;
  randomUuid(): string;
  /** iOS only: with scenes, React Native never learns what opened the app. */
  launchUrl(): string | null;
  /** Android only: a content:// address shows neither the file's name nor its size. */
  describeContent(uri: string): Promise<{ name?: string; sizeBytes?: number }>;
}

export const guideSystem: GuideSystem = NativeModules.GuideSystem;
