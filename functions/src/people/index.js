export { createInstitution } from './createInstitution.js';
export { createInvite } from './createInvite.js';
export { joinWithInvite } from './joinWithInvite.js';
export { saveClass } from './saveClass.js';
export { updateProfile } from './updateProfile.js';
