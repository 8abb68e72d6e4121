import {fileSource} from './files';
import {readServerAddress} from './serverAddress';

test.each([
  [' Show.Example.com ', {origin: 'https://show.example.com'}],
  [
    'https://show.example.com:8443/a',
    {origin: 'https://show.example.com:8443'},
  ],
  ['http://localhost:3000', {origin: 'http://localhost:3000'}],
  ['http://[::1]:3000', {origin: 'http://[::1]:3000'}],
  ['http://show.example.com', {problem: 'server_not_https'}],
  ['http://127.0.0.1.example.com', {problem: 'server_not_https'}],
  ['ftp://localhost', {problem: 'server_not_https'}],
  ['https://show.example.com@other.example', {problem: 'server_address'}],
  ['two words', {problem: 'server_address'}],
])('the server address %j gives %j', (text, result) => {
  expect(readServerAddress(text)).toEqual(result);
});

test('a stored file is read from the server with the read token in its path', () => {
  const reader = {server: 'https://show.example', readToken: 'abc'};
  expect(fileSource('/api/files/42', 'thumb', reader)).toEqual({
    uri: 'https://show.example/api/t/abc/files/42?size=thumb',
  });
  expect(fileSource(null, undefined, reader)).toBeUndefined();
});
