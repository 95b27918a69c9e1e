import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfficeToPdfScreen } from '../../src/features/office/OfficeToPdfScreen';

/** The optional parameters are the `LocalFile` that another app shared. */
export default function OfficeToPdfRoute(): ReactElement {
  const { uri, name, sizeBytes } = useLocalSearchParams<{
    uri?: string;
    name?: string;
    sizeBytes?: string;
  }>();
  const sharedFile =
    uri && name && sizeBytes?.match(/^\d+$/)
      ? { uri, name, sizeBytes: Number(sizeBytes) }
      : undefined;
  return <OfficeToPdfScreen key={uri} sharedFile={sharedFile} />;
}
