import bonjourService from "bonjour-service";

/** Announces the server as `_brewery._tcp` over mDNS. Gives the way to stop. */
export const advertise = ({ name, port }) => {
  const bonjour = new bonjourService.Bonjour({}, (error) =>
    console.error(
      `Phones may not find this server by themselves: ${error.message}`,
    ),
  );
  bonjour.publish({ name, port, type: "brewery" });
  return () =>
    new Promise((resolve) =>
      bonjour.unpublishAll(() => bonjour.destroy(resolve)),
    );
};
