import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import { X509Certificate } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

type Settings = { serverUrl?: string; caFile?: string; allowHttp: boolean };

/** Debug builds load their code from Metro over plain HTTP. */
const PLAIN_HTTP_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

/** Called only while native projects are generated, since the web app's development server is plain HTTP. */
function serverOf({ serverUrl, caFile, allowHttp }: Settings) {
  if (!serverUrl) {
    if (caFile || allowHttp) throw new Error('Set SCHOOLDESK_SERVER_URL to the server that the app is to trust.');
    return undefined;
  }
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
  const plain = url?.protocol === 'http:';
  if (!plain && url?.protocol !== 'https:') throw new Error('SCHOOLDESK_SERVER_URL must start with https://.');
  if (plain && !allowHttp) {
    throw new Error(
      'Over http://, anyone on the network can read passwords and records. Use https://, or for a trial set SCHOOLDESK_ALLOW_HTTP=1.',
    );
  }
  return { host: url.hostname, plain };
}

/** Only the certificate is taken, so a private key in the same file stays out of the app. */
async function readCertificate(file: string): Promise<string> {
  try {
    return new X509Certificate(await readFile(file)).toString();
  } catch (cause) {
    throw new Error(`SCHOOLDESK_CA_FILE names no readable certificate: ${file}`, { cause });
  }
}

async function writeAndroidRules(sources: string, settings: Settings): Promise<void> {
  const server = serverOf(settings);
  if (settings.caFile) {
    await mkdir(path.join(sources, 'main/res/raw'), { recursive: true });
    await writeFile(path.join(sources, 'main/res/raw/district_ca.pem'), await readCertificate(settings.caFile));
  }
  const authorities = settings.caFile ? ['system', '@raw/district_ca'] : ['system'];
  const exception = server && {
    'domain-config': {
      $: { cleartextTrafficPermitted: String(server.plain) },
      domain: { $: { includeSubdomains: 'false' }, _: server.host },
      'trust-anchors': { certificates: authorities.map((src) => ({ $: { src } })) },
    },
  };
  for (const [sourceSet, plain] of Object.entries(PLAIN_HTTP_BY_SOURCE_SET)) {
    const base = { 'base-config': { $: { cleartextTrafficPermitted: String(plain) } } };
    await XML.writeXMLAsync({
      path: path.join(sources, sourceSet, 'res/xml/network_security_config.xml'),
      xml: { 'network-security-config': { ...base, ...exception } },
    });
  }
}

const withAndroidRules: ConfigPlugin<Settings> = (app, settings) =>
  withDangerousMod(app, [
    'android',
    async (project) => {
      await writeAndroidRules(path.join(project.modRequest.platformProjectRoot, 'app/src'), settings);
      return project;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (app) =>
  withAndroidManifest(app, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return project;
  });

/** iOS trusts an authority that device management installs, so only plain HTTP needs an exception. */
const withIosException: ConfigPlugin<Settings> = (app, settings) =>
  withInfoPlist(app, (project) => {
    const server = serverOf(settings);
    if (server?.plain) {
      project.modResults.NSAppTransportSecurity = {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: { [server.host]: { NSExceptionAllowsInsecureHTTPLoads: true } },
      };
    }
    return project;
  });

/** Allows a district's own certificate authority or plain HTTP, when asked to and for its server alone. */
const withServerTrust: ConfigPlugin<Settings> = (app, settings) =>
  withPlugins(app, [[withAndroidRules, settings], withRulesInManifest, [withIosException, settings]]);

export default withServerTrust;
