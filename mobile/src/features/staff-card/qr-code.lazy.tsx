// Pinned in package.json: later versions bundle a CSS parser for SVG logos, which the card does not use.
export { default } from 'react-native-qrcode-svg';
