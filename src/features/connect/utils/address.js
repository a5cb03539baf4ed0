import ipaddr from "ipaddr.js";

const DEFAULT_PORT = 8080;
const SCHEME_PORTS = { http: 80, https: 443 };
const MAX_ADDRESS_LENGTH = 300;

const LOCAL_RANGES = [
  "private",
  "loopback",
  "linkLocal",
  "carrierGradeNat",
  "uniqueLocal",
];
const LOCAL_NAME =
  /^[^.]+$|\.(local|lan|home|internal|localdomain|localhost|home\.arpa)$/;
const PRIVATE_NETWORK_NAME = /\.(ts\.net|netbird\.cloud|netbird\.selfhosted)$/;
const TAILSCALE_IPV6 = "fd7a:115c:a1e0:";

// `new URL` would parse brew.local:8080 as a scheme and the octet 020 as octal.
const URL_PARTS = /^(?:([a-z][\w+.-]*):\/\/)?([^/?#]*)([^?#]*)/i;
const HOST_AND_PORT = /^(?:\[(.+)\]|([^:]*))(?::([^:]*))?$/;
const HOST_NAME = /^[a-z\d_-]+(\.[a-z\d_-]+)*$/;

const classifyIp = (ip) => ({
  host: ip.toString(),
  isLocal: LOCAL_RANGES.includes(ip.range()),
  isPrivateNetwork:
    ip.range() === "carrierGradeNat" ||
    ip.toString().startsWith(TAILSCALE_IPV6),
});

const parseHost = (input) => {
  const host = input.toLowerCase().replace(/\.$/, "");
  if (host === "") throw new Error("Enter the server's name or IP address.");
  if (host.includes(":")) {
    if (!ipaddr.IPv6.isValid(host))
      throw new Error("That is not a valid IPv6 address, or it has two ports.");
    return classifyIp(ipaddr.process(host));
  }
  if (/^[\d.,]+$/.test(host)) {
    // Some locales' number pads have a comma and no dot.
    const octets = host.split(/[.,]/);
    if (
      octets.length !== 4 ||
      octets.some((octet) => octet === "" || octet > 255)
    ) {
      throw new Error("An IP address is four numbers from 0 to 255.");
    }
    return classifyIp(new ipaddr.IPv4(octets.map(Number)));
  }
  // URL parsers treat a name such as 0x8080808 as an IP address.
  if (!HOST_NAME.test(host) || /(^|\.)(0x[\da-f]*|\d+)$/.test(host)) {
    throw new Error(
      "A server's name has only letters, digits, dashes and dots, and does not end in a number.",
    );
  }
  const isPrivateNetwork = PRIVATE_NETWORK_NAME.test(host);
  return {
    host,
    isPrivateNetwork,
    isLocal: isPrivateNetwork || LOCAL_NAME.test(host),
  };
};

const parsePort = (input) => {
  if (!/^\d+$/.test(input) || input < 1 || input > 65535)
    throw new Error("The port must be a number from 1 to 65535.");
  return Number(input);
};

const buildAddress = (scheme, hostInfo, port, path = "") => {
  const host = hostInfo.host.includes(":")
    ? `[${hostInfo.host}]`
    : hostInfo.host;
  const authority = port === SCHEME_PORTS[scheme] ? host : `${host}:${port}`;
  return { ...hostInfo, port, url: `${scheme}://${authority}${path}` };
};

/**
 * Returns the candidate addresses for `input`, most likely first, or throws a user-facing
 * error. Without a scheme, only local hosts use http, so that no password crosses the
 * internet unencrypted.
 */
export const parseAddress = (input) => {
  if (input.length > MAX_ADDRESS_LENGTH)
    throw new Error("That address is too long.");
  const text = input.trim().replace(/\s*([.,:/])\s*/g, "$1");
  if (/\s/.test(text)) throw new Error("An address has no spaces in it.");

  const [, rawScheme, authority, rawPath] = URL_PARTS.exec(text);
  const scheme = rawScheme?.toLowerCase();
  if (scheme && !/^https?$/.test(scheme))
    throw new Error("Only http:// and https:// addresses work.");
  if (authority.includes("@"))
    throw new Error("Leave the user name and @ out of the address.");

  const [, bracketedHost, plainHost, rawPort] = HOST_AND_PORT.exec(
    authority,
  ) ?? [null, authority];
  const hostInfo = parseHost(bracketedHost ?? plainHost);
  const path = rawPath.replace(/\/+$/, "");
  // With http:// and no port, try the server's default and then the scheme's.
  const defaultPorts = { http: [DEFAULT_PORT, 80], https: [443] }[scheme] ?? [
    DEFAULT_PORT,
  ];

  return (rawPort ? [parsePort(rawPort)] : defaultPorts).map((port) => ({
    ...buildAddress(
      scheme ?? (hostInfo.isLocal ? "http" : "https"),
      hostInfo,
      port,
      path,
    ),
    isHttpsAssumed: !scheme && !hostInfo.isLocal,
  }));
};

/** Returns the private IPv4 addresses of an mDNS service, LAN addresses first. */
export const getServiceAddresses = ({ addresses = [], port }) =>
  addresses
    .filter((address) => ipaddr.IPv4.isValidFourPartDecimal(address))
    .map(parseHost)
    .filter(({ isLocal }) => isLocal)
    .sort((first, second) => first.isPrivateNetwork - second.isPrivateNetwork)
    .map((hostInfo) => buildAddress("http", hostInfo, port));
