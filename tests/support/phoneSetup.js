// Stand-ins for the native views, which draw nothing under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  impactAsync: jest.fn(async () => {}),
}));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { leaveInCache } = require('./standIns/device');
  const permission = async () => ({ granted: !globalThis.device.deniesAll });
  return {
    Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: leaveInCache('Camera', 'jpg', 'full size') }),
      }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

// A list has no size here, so it would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});
