import { View } from 'react-native';

export default function Glyph(props) {
  return <View {...props} />;
}
