import { escape } from 'es-toolkit';

import type { Relationship } from '../package/OfficePackage';

export const RELATIONSHIPS_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function serializeRelationships(relationships: Iterable<Relationship>): string {
  const elements = [...relationships].map(({ id, type, target, isExternal }) => {
    const targetAttributes = isExternal
      ? `Target="${escape(target)}" TargetMode="External"`
      : `Target="/${escape(encodeURI(target))}"`;
    return `<Relationship Id="${escape(id)}" Type="${RELATIONSHIPS_NAMESPACE}/${escape(type)}" ${targetAttributes}/>`;
  });
  return `<Relationships>${elements.join('')}</Relationships>`;
}

export function createRelationship(type: string, target: string): Relationship {
  return { id: target, type, target, isExternal: false };
}
