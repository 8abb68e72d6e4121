import {randomUUID} from 'node:crypto';
import argon2 from '@node-rs/argon2';
import {sameSecret, typeableHash, typeableSecret} from '../../core/secrets.js';

const ARGON2ID = {algorithm: 2, memoryCost: 19 * 1024, timeCost: 2};

// Keyboards differ in how they compose accents and wide letters.
const composed = password => password.normalize('NFKC');

export const hashChosen = password => argon2.hash(composed(password), ARGON2ID);

/** 89 random bits need no slow hash, so thousands can be issued in a second. */
export function issuePassword() {
  const password = typeableSecret(3, 6);
  return {password, hash: typeableHash(password)};
}

export const isIssuedPassword = (user, password) =>
  sameSecret(user.passwordHash, typeableHash(password));

const decoy = await hashChosen(randomUUID());

/** Costs one Argon2 run for any `user`, or none, so timing tells nothing about the account. */
export async function isRightPassword(user, password) {
  const isChosen = user?.passwordHash && !user.passwordIssued;
  const matches = await argon2.verify(
    isChosen ? user.passwordHash : decoy,
    composed(password),
  );
  return user?.passwordIssued ? isIssuedPassword(user, password) : matches;
}
