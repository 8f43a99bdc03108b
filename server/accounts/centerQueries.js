export const prepareCenterQueries = (database) => ({
  findById: database.prepare(`
    SELECT id, ownerUserId, name, kind, contactName, contactPhone, address, lat, lng, createdAt FROM centers WHERE id = ?`),
  insert: database.prepare(`
    INSERT INTO centers (id, ownerUserId, name, kind, contactName, contactPhone, address, lat, lng, locationConsentAt, createdAt)
    VALUES (@id, @ownerUserId, @name, @kind, @contactName, @contactPhone, @address, @lat, @lng, @now, @now)`),
  update: database.prepare(`
    UPDATE centers SET name = @name, kind = @kind, contactName = @contactName, contactPhone = @contactPhone,
      address = @address, lat = @lat, lng = @lng
    WHERE id = @id`),
});
