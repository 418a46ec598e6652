// Worker threads run built files, so the tests need them fresh.
export { buildServer as setup } from '../../scripts/build-server';
