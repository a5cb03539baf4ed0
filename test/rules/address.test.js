import {
  getServiceAddresses,
  parseAddress,
} from "@features/connect/utils/address";
import { getServerPath } from "@features/fullInterface/utils/serverPath";

test.each([
  [" 192.168.1.20 ", "http://192.168.1.20:8080"],
  ["192.168.001.020", "http://192.168.1.20:8080"],
  ["192,168,1,20", "http://192.168.1.20:8080"],
  ["HTTP://192.168.1.20:8080/", "http://192.168.1.20:8080"],
  ["brewpc", "http://brewpc:8080"],
  ["Brew.local.", "http://brew.local:8080"],
  ["brew.lan:9000", "http://brew.lan:9000"],
  ["fd00::20", "http://[fd00::20]:8080"],
  ["[fd00::20]:9000", "http://[fd00::20]:9000"],
  ["brew.example.com", "https://brew.example.com:8080"],
  ["https://nas.example/brew/", "https://nas.example/brew"],
])("%j is %s", (input, expectedUrl) => {
  expect(parseAddress(input).map(({ url }) => url)).toEqual([expectedUrl]);
});

test.each([
  "100.64.0.0",
  "100.127.255.255",
  "brew.tail1.ts.net",
  "brew.netbird.cloud",
])("%s is a private-network address over http", (host) => {
  expect(parseAddress(host)).toMatchObject([
    { isPrivateNetwork: true, url: `http://${host}:8080` },
  ]);
});

test.each(["100.63.255.255", "100.128.0.0"])(
  "%s is a public address over https",
  (host) => {
    expect(parseAddress(host)).toMatchObject([
      { isPrivateNetwork: false, url: `https://${host}:8080` },
    ]);
  },
);

test.each([
  ["", "Enter the server's name"],
  ["192.168.1.300", "0 to 255"],
  ["host:0", "1 to 65535"],
  ["host:99999", "1 to 65535"],
  ["ftp://host", "Only http:// and https://"],
  ["user@host", "user name"],
  ["brew pc", "no spaces"],
  ["0x8080808", "does not end in a number"],
])("%j is rejected with the cause", (input, expectedMessage) => {
  expect(() => parseAddress(input)).toThrow(expectedMessage);
});

test("a discovered service lists its private IPv4 addresses, LAN first", () => {
  const addresses = getServiceAddresses({
    port: 8080,
    addresses: ["fe80::1", "100.101.5.9", "8.8.8.8", "192.168.1.20"],
  });
  expect(addresses.map(({ host }) => host)).toEqual([
    "192.168.1.20",
    "100.101.5.9",
  ]);
});

test.each([
  ["https://nas.example/brew/lots?q=1", "/lots?q=1"],
  ["https://nas.example/brew", "/"],
  ["https://nas.example/brewery", null],
  ["https://nas.example/brew/../admin", null],
  ["http://nas.example/brew/lots", null],
  ["https://nas.example.other.example/brew/", null],
  ["https://nas.example@other.example/brew/", null],
  ["javascript:void(0)", null],
])("the server path of %s is %p", (url, expectedPath) => {
  expect(getServerPath({ url: "https://nas.example/brew" }, url)).toBe(
    expectedPath,
  );
});
