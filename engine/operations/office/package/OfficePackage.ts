import type { Unzipped } from 'fflate';

import type { AppError } from '../../../../src/core/AppError';
import { createFileError } from '../../../runtime/createFileError';
import type { InputFile } from '../../../runtime/OperationContext';
import { getChildren, getString, parseXml } from './xml';

export interface Relationship {
  id: string;
  /** The last segment of the relationship's type URI, such as "image". */
  type: string;
  /** A part's path or, when `isExternal` is set, a URL. */
  target: string;
  isExternal: boolean;
}

const PACKAGE_ROOT_URL = 'file:///';

/** Returns the percent-encoded path, without a leading slash, that `target` names. */
function resolvePartPath(target: string, sourcePath = ''): string {
  const segments = target.replace(/^[/\\]+/, '/').replaceAll(':', '%3A');
  return new URL(segments, PACKAGE_ROOT_URL + sourcePath).pathname.slice(1);
}

export function getRelationshipsPath(partPath: string): string {
  return partPath.replace(/[^/]*$/, (fileName) => `_rels/${fileName}.rels`);
}

/** The parts of an Open Packaging Conventions archive (ECMA-376, part 2). */
export class OfficePackage {
  private readonly file: InputFile;
  private readonly bytesByPath = new Map<string, Uint8Array<ArrayBuffer>>();
  private readonly relationshipsByPath = new Map<string, Map<string, Relationship>>();

  constructor(file: InputFile, entries: Unzipped) {
    this.file = file;
    for (const [name, bytes] of Object.entries(entries)) {
      // Part names are case-insensitive.
      this.bytesByPath.set(resolvePartPath(name).toLowerCase(), bytes);
    }
  }

  findBytes(partPath: string): Uint8Array<ArrayBuffer> | undefined {
    return this.bytesByPath.get(partPath.toLowerCase());
  }

  readText(partPath: string): string {
    const bytes = this.findBytes(partPath);
    if (!bytes) {
      throw this.createDamageError(`part "${partPath}" is missing`);
    }
    const hasUtf16Mark = bytes[0] === 0xff && bytes[1] === 0xfe;
    return new TextDecoder(hasUtf16Mark ? 'utf-16le' : 'utf-8').decode(bytes);
  }

  /** Parses a part, or the excerpt of it that `xml` holds. */
  readXml(partPath: string, xml = this.readText(partPath)): Element {
    const root = parseXml(xml.trimStart());
    if (!root) {
      throw this.createDamageError(`part "${partPath}" is not well-formed XML`);
    }
    return root;
  }

  /** Returns a part's relationships by id. The path of the package itself is "". */
  getRelationships(partPath: string): Map<string, Relationship> {
    const relationships =
      this.relationshipsByPath.get(partPath) ?? this.readRelationships(partPath);
    this.relationshipsByPath.set(partPath, relationships);
    return relationships;
  }

  /** Returns the path of the part that a relationship names, if the package holds that part. */
  findTargetPath(partPath: string, relationshipId: string | undefined): string | undefined {
    const relationship = this.getRelationships(partPath).get(relationshipId ?? '');
    return relationship && !relationship.isExternal && this.findBytes(relationship.target)
      ? relationship.target
      : undefined;
  }

  findRelatedPaths(partPath: string, type: string): string[] {
    return [...this.getRelationships(partPath).values()]
      .filter((relationship) => relationship.type === type)
      .flatMap(({ id }) => this.findTargetPath(partPath, id) ?? []);
  }

  readRelatedXml(partPath: string, type: string): Element | undefined {
    const relatedPath = this.findRelatedPaths(partPath, type).at(0);
    return relatedPath ? this.readXml(relatedPath) : undefined;
  }

  private readRelationships(partPath: string): Map<string, Relationship> {
    const relationshipsPath = getRelationshipsPath(partPath);
    const root = this.findBytes(relationshipsPath) && this.readXml(relationshipsPath);
    const relationships = new Map<string, Relationship>();
    for (const element of getChildren(root)) {
      const id = getString(element, 'Id') ?? '';
      const target = getString(element, 'Target') ?? '';
      const isExternal = getString(element, 'TargetMode') === 'External';
      const type = getString(element, 'Type')?.split('/').at(-1) ?? '';
      relationships.set(id, {
        id,
        type,
        isExternal,
        target: isExternal ? target : resolvePartPath(target, partPath),
      });
    }
    return relationships;
  }

  private createDamageError(message: string): AppError {
    return createFileError('damagedOfficeFile', this.file, message);
  }
}
