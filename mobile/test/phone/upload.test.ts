// A photo's way on a phone: axios's own build for it, and React Native's FormData and
// XMLHttpRequest. Only the native side is replaced, and it posts to the real server.
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { photoLibrary } from '../support/fakes/photoLibrary';
import { newPerson } from '../support/server';

const PHOTO = 'file:///cache/saved.jpeg';
const mockFiles = new Map([[PHOTO, Buffer.from(photoLibrary.jpeg, 'base64')]]);

jest.mock('@/device/uploadPart', () => jest.requireActual('@/device/uploadPart'));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { size: mockFiles.get(uri)?.length ?? 0 };
  },
}));

type Headers = Record<string, string> | [string, string][];
interface NativeRequest {
  method: string;
  url: string;
  headers: Headers;
  data: { formData?: { uri: string; headers: Headers }[] };
  timeout: number;
}

const pairsOf = (headers: Headers) => (Array.isArray(headers) ? headers : Object.entries(headers));

const network = { stalled: false, lastId: 0 };

/** As NetworkingModule.kt and RCTNetworking.mm do. */
function send(id: number, { method, url, headers, data, timeout }: NativeRequest) {
  if (!data.formData) return;
  const emit = (event: string, ...details: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...details]);
  const given = Object.fromEntries(
    pairsOf(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  // OkHttp throws on a type that is not multipart, and iOS sets its own.
  const type = (Platform.OS === 'android' && given['content-type']) || 'multipart/form-data';
  const parts = data.formData.flatMap((part) => [
    Buffer.from(
      ['--part', ...pairsOf(part.headers).map((pair) => pair.join(': ')), '', ''].join('\r\n'),
    ),
    mockFiles.get(part.uri)!,
    Buffer.from('\r\n'),
  ]);
  const body = Buffer.concat([...parts, Buffer.from('--part--\r\n')]);

  setTimeout(() => {
    emit('didSendNetworkData', body.length / 2, body.length);
    if (network.stalled) return timeout > 0 && emit('didCompleteNetworkResponse', 'timeout', true);
    const options = { method, headers: { ...given, 'content-type': `${type}; boundary=part` } };
    httpRequest(url, options, async (response) => {
      emit('didReceiveNetworkResponse', response.statusCode, response.headers, url);
      emit('didReceiveNetworkData', await text(response));
      emit('didCompleteNetworkResponse', null, false);
    }).end(body);
  });
}

NativeModules.Networking.sendRequest.mockImplementation((...call) => {
  if (Platform.OS === 'ios') {
    const [request, announceId] = call;
    announceId((network.lastId += 1));
    return send(network.lastId, request);
  }
  const [method, url, id, headers, data, , , timeout] = call;
  send(id, { method, url, headers, data, timeout });
});

Object.assign(globalThis, {
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
});
require('expo/src/winter/FormData').installFormDataPatch(FormData);
jest.doMock('axios', () => require('../../../node_modules/axios/dist/browser/axios.cjs'));

test('an upload that stalls gives up, and its retry shows progress and reaches the server', async () => {
  const { startUpload, useAttempts } = require('@/data/photos');
  const person = await newPerson();
  await require('@/store/session').beginSession(person.token);
  const uploaded = jest.fn();

  network.stalled = true;
  await startUpload('draft', Promise.resolve(PHOTO), uploaded);
  expect(useAttempts.getState().draft).toMatchObject({
    localUri: PHOTO,
    error: 'The server took too long to answer.',
  });

  network.stalled = false;
  const progress: number[] = [];
  useAttempts.subscribe(({ draft }) => progress.push(draft?.progress));
  await startUpload('draft', Promise.resolve(PHOTO), uploaded);
  expect(useAttempts.getState().draft).toBeUndefined();
  expect(progress).toContain(0.5);
  const [[photoUrl]] = uploaded.mock.calls;
  expect(await person.call('PATCH', '/me', { photoUrl })).toMatchObject({ photoUrl });
});
