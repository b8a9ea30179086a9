import { View } from "react-native";

export function Image(props) {
  return <View {...props} />;
}

Image.clearMemoryCache = jest.fn(async () => true);
