import AsyncStorage from "@react-native-async-storage/async-storage";

export async function listRowKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
