import { type CryptoKey, compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { NotGenuine } from '../provider';

/** Apple's root also vouches for developers' certificates. These mark the ones that sign for the store. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

interface Signer {
  key: CryptoKey;
  from: number;
  to: number;
}

/** Apple signs with the same certificates for months, and checking them costs far more than a signature. */
let lastChecked: { chain: string; signer: Signer } | undefined;

async function checkChain(leafText: string, intermediateText: string, rootText: string): Promise<Signer> {
  await import('reflect-metadata');
  const { X509Certificate, BasicConstraintsExtension } = await import('@peculiar/x509');
  const root = new X509Certificate(rootText);
  const intermediate = new X509Certificate(intermediateText);
  const leaf = new X509Certificate(leafText);
  const isChained =
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    intermediate.getExtension(INTERMEDIATE_MARK) &&
    leaf.getExtension(LEAF_MARK) &&
    (await intermediate.verify({ publicKey: root, signatureOnly: true })) &&
    (await leaf.verify({ publicKey: intermediate, signatureOnly: true }));
  if (!isChained) throw new Error("Its certificates don't lead to APP_STORE_ROOT_CERTIFICATE");

  const all = [root, intermediate, leaf];
  return {
    key: await importX509(leaf.toString('pem'), 'ES256'),
    from: Math.max(...all.map(({ notBefore }) => notBefore.getTime())),
    to: Math.min(...all.map(({ notAfter }) => notAfter.getTime())),
  };
}

async function verify(jws: string, pinnedRoot: string): Promise<unknown> {
  // The root that comes with the data is never used: anyone can supply one.
  const [leaf = '', intermediate = ''] = decodeProtectedHeader(jws).x5c ?? [];
  const chain = JSON.stringify([leaf, intermediate, pinnedRoot]);
  if (lastChecked?.chain !== chain)
    lastChecked = { chain, signer: await checkChain(leaf, intermediate, pinnedRoot) };
  const { key, from, to } = lastChecked.signer;

  await compactVerify(jws, key, { algorithms: ['ES256'] });
  const claims = decodeJwt<{ signedDate: number }>(jws);
  if (claims.signedDate >= from && claims.signedDate <= to) return claims;
  throw new Error('Its certificates were not in date when it was signed');
}

/** The payload of something that the App Store signed. */
export function readSigned<Payload>(jws: string, pinnedRoot: string): Promise<Payload> {
  return verify(jws, pinnedRoot).catch((cause: unknown) => {
    throw new NotGenuine('The App Store did not sign this', { cause });
  }) as Promise<Payload>;
}
