import { Share } from 'react-native';

export type Shared = 'offered' | 'copied';

export async function shareText(text: string): Promise<Shared> {
  await Share.share({ message: text });
  return 'offered';
}
