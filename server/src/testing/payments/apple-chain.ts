import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

interface Issuer {
  name: string;
  keys: webcrypto.CryptoKeyPair;
}

async function issue(name: string, extensions: Extension[], notAfter: Date, issuer?: Issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    publicKey: keys.publicKey as never,
    signingKey: (issuer?.keys ?? keys).privateKey as never,
    signingAlgorithm: ALGORITHM,
    notBefore: new Date('2020-01-01'),
    notAfter,
    extensions,
  });
  return { name, keys, text: certificate.toString('base64') };
}

/** A chain shaped like the App Store's, under a root of its own, and with any one flaw. */
export async function makeChain(flaw?: 'unmarkedLeaf' | 'unmarkedIntermediate' | 'expiredLeaf') {
  const far = new Date('2099-01-01');
  const ca = new BasicConstraintsExtension(true);
  const mark = (oid: string, isLeftOut: boolean) => (isLeftOut ? [] : [new Extension(oid, false, ASN1_NULL)]);
  const root = await issue('CN=Test Root', [ca], far);
  const intermediateMark = mark('1.2.840.113635.100.6.2.1', flaw === 'unmarkedIntermediate');
  const intermediate = await issue('CN=Test Intermediate', [ca, ...intermediateMark], far, root);
  const leafMark = mark('1.2.840.113635.100.6.11.1', flaw === 'unmarkedLeaf');
  const leaf = await issue(
    'CN=Test Leaf',
    leafMark,
    flaw === 'expiredLeaf' ? new Date('2021-01-01') : far,
    intermediate,
  );
  const certificates = [leaf.text, intermediate.text, root.text];
  return {
    root: root.text,
    certificates,
    sign: (payload: Record<string, unknown>, x5c = certificates) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}
