export { Fragment as DeviceRoot } from 'react';
