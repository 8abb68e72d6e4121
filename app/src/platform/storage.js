// The library's own web build keeps the same interface over localStorage.
export {default as storage} from '@react-native-async-storage/async-storage';
