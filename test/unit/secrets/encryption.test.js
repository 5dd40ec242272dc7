import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { createDecryptor, encryptRecord, generateKeyPair } from 'helpers/encryption/hpke';
import { computeLockoutDurationMs } from 'helpers/secrets/passcode';
import { generateRecoveryCode, normalizeRecoveryCode, formatRecoveryCode } from 'helpers/secrets/recovery-code';

describe('HPKE records', () => {
  it('opens a record only under its recordId, and only unmodified', async () => {
    const keyPair = await generateKeyPair();
    const decryptRecord = await createDecryptor(keyPair);
    const record = await encryptRecord(keyPair.publicKey, 'find:a', Uint8Array.of(1, 2, 3));
    expect([...(await decryptRecord('find:a', record))]).toEqual([1, 2, 3]);
    await expect(decryptRecord('find:b', record)).rejects.toBeInstanceOf(DamagedCiphertextError);
    await expect(decryptRecord('find:a', record.with(0, 2))).rejects.toBeInstanceOf(NewerFormatError);
    await expect(decryptRecord('find:a', record.with(0, 0))).rejects.toBeInstanceOf(DamagedCiphertextError);
    await expect(decryptRecord('find:a', record.subarray(0, 9))).rejects.toBeInstanceOf(DamagedCiphertextError);
    for (const index of [5, record.length - 1]) {
      await expect(decryptRecord('find:a', record.with(index, record[index] ^ 2))).rejects.toBeInstanceOf(
        DamagedCiphertextError
      );
    }
  });

  it('refuses a private key of another pair', async () => {
    const [{ publicKey }, { privateKey }] = await Promise.all([generateKeyPair(), generateKeyPair()]);
    await expect(createDecryptor({ publicKey, privateKey })).rejects.toBeInstanceOf(DamagedCiphertextError);
  });
});

describe('computeLockoutDurationMs', () => {
  it('locks on every third failure, doubling from the fourth lockout up to 15 minutes', () => {
    const durationsSec = [1, 2, 3, 4, 6, 9, 12, 15, 18, 21, 24, 6000].map(
      count => computeLockoutDurationMs(count) / 1000
    );
    expect(durationsSec).toEqual([0, 0, 30, 0, 30, 30, 60, 120, 240, 480, 900, 900]);
  });
});

describe('recovery code', () => {
  it('has 32 random digits that survive being displayed and typed back', () => {
    const code = generateRecoveryCode();
    expect(code).toMatch(/^\d{32}$/);
    expect(generateRecoveryCode()).not.toBe(code);
    expect(formatRecoveryCode('12345678901')).toBe('1234 5678\n901');
    expect(normalizeRecoveryCode(formatRecoveryCode(code).replaceAll('0', 'О'))).toBe(code);
  });
});
