import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { NotGenuine } from '../provider';

/** Apple's root also vouches for developers' certificates. These mark the ones that sign for the store. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

async function verify(jws: string, pinnedRoot: string): Promise<unknown> {
  await import('reflect-metadata');
  const { X509Certificate, BasicConstraintsExtension } = await import('@peculiar/x509');

  // The root that comes with the data is never used: anyone can supply one.
  const [leafText = '', intermediateText = ''] = decodeProtectedHeader(jws).x5c ?? [];
  const root = new X509Certificate(pinnedRoot);
  const intermediate = new X509Certificate(intermediateText);
  const leaf = new X509Certificate(leafText);
  const claims = decodeJwt<{ signedDate: number }>(jws);
  const date = new Date(claims.signedDate);

  const isChained =
    [root, intermediate, leaf].every(({ notBefore, notAfter }) => notBefore <= date && date <= notAfter) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    intermediate.getExtension(INTERMEDIATE_MARK) &&
    leaf.getExtension(LEAF_MARK) &&
    (await intermediate.verify({ publicKey: root, signatureOnly: true })) &&
    (await leaf.verify({ publicKey: intermediate, signatureOnly: true }));
  if (!isChained) throw new Error("Its certificates don't lead to APP_STORE_ROOT_CERTIFICATE");
  await compactVerify(jws, await importX509(leaf.toString('pem'), 'ES256'), { algorithms: ['ES256'] });
  return claims;
}

/** The payload of something that the App Store signed. */
export function readSigned<Payload>(jws: string, pinnedRoot: string): Promise<Payload> {
  return verify(jws, pinnedRoot).catch((cause: unknown) => {
    throw new NotGenuine('The App Store did not sign this', { cause });
  }) as Promise<Payload>;
}
