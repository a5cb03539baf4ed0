// Runs the real advertiser and a real mDNS browser, and prints the discovered service as JSON.
// It must run in a new network namespace, so that no packet reaches a real interface.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import bonjourService from "bonjour-service";
import { advertise } from "../../dev/server/advertise.js";

assert.deepEqual(
  Object.keys(networkInterfaces()),
  [],
  "Expected an empty network namespace.",
);

execSync(`set -e
  ip link add veth0 type veth peer name veth1
  ip address add 10.77.0.1/24 dev veth0
  for name in lo veth0 veth1; do ip link set $name up; done
  ip route add default dev veth0
  until ip link show veth0 | grep -q 'state UP'; do sleep 0.1; done`);

advertise({ name: "Riverbank", port: 8080 });
new bonjourService.Bonjour().find(
  { type: "brewery" },
  ({ name, port, addresses }) => {
    console.log(JSON.stringify({ name, port, addresses }));
    process.exit();
  },
);
