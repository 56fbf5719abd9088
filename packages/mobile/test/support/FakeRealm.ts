// A Realm of objects with the primary key `key`. Realm cannot load under Node.

export class FakeRealm {
  objects = new Map();
  commitCount = 0;
  isInTransaction = false;

  objectForPrimaryKey(_type, key) {
    return this.objects.get(key) ?? null;
  }

  write(callback) {
    this.isInTransaction = true;
    callback();
    this.isInTransaction = false;
    this.commitCount += 1;
  }

  create(_type, object, updateMode) {
    this.requireTransaction();
    if (this.objects.has(object.key) && !updateMode) {
      throw new Error(`An object with the primary key ${object.key} exists.`);
    }
    this.objects.set(object.key, object);
  }

  delete(object) {
    this.requireTransaction();
    this.objects.delete(object.key);
  }

  requireTransaction() {
    if (!this.isInTransaction) {
      throw new Error('Cannot modify objects outside of a write transaction.');
    }
  }
}
