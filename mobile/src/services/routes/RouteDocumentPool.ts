import type { PendingOpQueue } from '../pendingOps/PendingOpQueue';
import { createSerialExecutor } from '../storage/serialExecutor';
import { RouteDocument, type DocumentDependencies } from './RouteDocument';
import type { RouteStorage } from './routeStorage';
import type { StoredRoute } from './storedRoute';

/** Keeps one document per route in memory while a screen or a sync step holds a reference to it. */
export class RouteDocumentPool {
  private readonly referenceCounts = new Map<RouteDocument, number>();
  private readonly dependencies: DocumentDependencies;

  constructor(storage: RouteStorage, pendingOps: PendingOpQueue) {
    this.dependencies = { storage, pendingOps, runSerially: createSerialExecutor() };
  }

  listDocuments(): RouteDocument[] {
    return [...this.referenceCounts.keys()];
  }

  /** The document is not stored until it changes. The caller releases it. */
  createDocument(initialValue: StoredRoute): RouteDocument {
    return this.addReference(new RouteDocument(initialValue, this.dependencies), 1);
  }

  /** Resolves to null when the phone has no such route. The caller releases the document. */
  acquireDocument(routeId: string): Promise<RouteDocument | null> {
    return this.dependencies.runSerially(async () => {
      const openDocument = this.listDocuments().find((document) => document.getValue().route.id === routeId);
      if (openDocument) return this.addReference(openDocument, 1);
      const storedRoute = await this.dependencies.storage.readRoute(routeId);
      return storedRoute && this.createDocument(storedRoute);
    });
  }

  /** A document whose write failed stays in memory, where the next flush or the next opening finds its edits. */
  async releaseDocument(document: RouteDocument): Promise<void> {
    try {
      await document.storeChanges();
    } finally {
      this.addReference(document, -1);
    }
    if (this.referenceCounts.get(document) === 0 && !document.hasUnstoredChanges()) {
      this.referenceCounts.delete(document);
    }
  }

  /** Runs `task` and stores its changes. Resolves to null when the phone has no such route. */
  async runWithDocument<Result>(
    routeId: string,
    task: (document: RouteDocument) => Result | Promise<Result>,
  ): Promise<Result | null> {
    const document = await this.acquireDocument(routeId);
    if (!document) return null;
    try {
      return await task(document);
    } finally {
      await this.releaseDocument(document);
    }
  }

  /** Stores a route that the phone does not have yet. */
  insertRoute(storedRoute: StoredRoute): Promise<void> {
    const document = this.createDocument({ ...storedRoute, changeSet: null });
    document.applyChanges(storedRoute);
    return this.releaseDocument(document);
  }

  private addReference(document: RouteDocument, delta: 1 | -1): RouteDocument {
    this.referenceCounts.set(document, (this.referenceCounts.get(document) ?? 0) + delta);
    return document;
  }
}
