export { default } from 'react-native-qrcode-svg';
