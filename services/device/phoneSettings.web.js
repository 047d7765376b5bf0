import { Refusal } from '../../rules/refusal';

export async function openPhoneSettings() {
  throw new Refusal('In a browser, allow the camera from the icon beside the address bar.');
}
