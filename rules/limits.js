// Every limit that a user can meet. Text limits count characters as `countCharacters` does.

export const MB = 1024 * 1024;

export const TEXT_LIMITS = {
  email: 254,
  personName: 120,
  companyName: 120,
  eventName: 120,
  standDescription: 2000,
  productName: 80,
  productDescription: 1000,
  message: 4000,
};

export const PASSWORD_LENGTH = {min: 10, max: 256};

export const INVITEE_FILE = {bytes: 10 * MB, rows: 100_000};

export const HALL_SIDE = {min: 1, max: 400};

export const OUTBOX_SIZE = 50;
