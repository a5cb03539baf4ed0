export const signInToWebInterface = async (
  page,
  serverUrl,
  { username, password },
) => {
  await page.goto(`${serverUrl}/sign-in`);
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("heading", { name: "Today" }).waitFor();
};
