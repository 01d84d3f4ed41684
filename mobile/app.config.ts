import type { ConfigContext, ExpoConfig } from 'expo/config';

/** iOS offers a passkey only to an app that is associated with the backend's domain. */
export default function addAssociatedDomain({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl === undefined) return config;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(apiUrl).hostname}`] },
  };
}
