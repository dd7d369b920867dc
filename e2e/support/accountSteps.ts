/** Taps the row whose text starts with `title`. */
export function tapRow(device, title) {
  return device.page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
}

export async function openSetting(device, title) {
  await device.getTab('Settings').tap();
  await tapRow(device, title);
}

export function openAccount(device) {
  return openSetting(device, device.session.user.alias);
}

/** Taps a button that requests a code, then types the code that the dev API returns. */
export async function enterEmailedCode(device, buttonName = 'Send me a code') {
  const codeResponse = device.page.waitForResponse('**/auth/code');
  await device.getButton(buttonName).tap();
  const { code } = await (await codeResponse).json();
  await device.getField('6-digit code').fill(code);
}

export async function signInWithCode(device, email) {
  await device.getField('E-mail address').fill(email);
  await enterEmailedCode(device);
}

export async function completeOnboarding(device, alias = 'Camille') {
  await device.getField('Alias').fill(alias);
  await device.getButton('Continue').tap();
  await device.page.getByRole('checkbox').tap();
  await device.getButton('Open the map').tap();
}

export async function deleteAccount(device) {
  await openAccount(device);
  await tapRow(device, 'Delete my account');
  await device.page.getByRole('checkbox').tap();
  await device.getButton('Delete permanently').tap();
}
