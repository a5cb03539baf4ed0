import { getCredentials } from "../../support/testServer.js";

/** Creates a cookie-keeping client for the web interface. It does not follow redirects. */
export const createWebClient = (server) => {
  const cookies = new Map();

  const getPage = async (path, options) => {
    const response = await fetch(server.url + path, {
      redirect: "manual",
      ...options,
      headers: { Cookie: [...cookies.values()].join("; ") },
    });
    for (const header of response.headers.getSetCookie())
      cookies.set(header.split("=")[0], header.split(";")[0]);
    const { status, headers } = response;
    return {
      status,
      headers,
      location: headers.get("Location"),
      text: await response.text(),
    };
  };

  /** `fields` is an object or a list of `[name, value]` pairs. */
  const postForm = async (path, fields) => {
    const { text } = await getPage("/sign-in");
    const body = new URLSearchParams(fields);
    body.set("formToken", /name="formToken" value="([^"]+)"/.exec(text)[1]);
    return getPage(path, { method: "POST", body });
  };

  return { getPage, postForm };
};

export const createSignedInWebClient = async (server, role) => {
  const client = createWebClient(server);
  await client.postForm("/sign-in", getCredentials(role));
  return client;
};
