import { Image, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import alertAsset from '../../assets/alert.wav';

export function playAlert(): void {
  Vibration.vibrate();
  // Metro imports an asset as a numeric id, although Vite's types declare a URL.
  const source = Image.resolveAssetSource(Number(alertAsset));
  if (!source?.uri) throw new Error('alert.wav is missing from the bundle');
  // The Playback category sounds even while an iPhone's mute switch is on.
  Sound.setCategory('Playback', true);
  const sound: Sound = new Sound(source.uri, '', () => sound.play(() => sound.release()));
}
