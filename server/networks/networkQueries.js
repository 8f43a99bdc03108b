export const prepareNetworkQueries = (database) => ({
  list: database.prepare("SELECT * FROM hospitalNetworks ORDER BY name"),
  findById: database.prepare("SELECT * FROM hospitalNetworks WHERE id = ?"),
  findByName: database.prepare("SELECT * FROM hospitalNetworks WHERE name = ?"),
  insert: database.prepare(`
    INSERT INTO hospitalNetworks (id, name, slaMinutesRoutine, slaMinutesUrgent)
    VALUES (@id, @name, @slaMinutesRoutine, @slaMinutesUrgent)`),
  findHospital: database.prepare("SELECT * FROM hospitals WHERE id = ?"),
  listHospitals: database.prepare(
    "SELECT * FROM hospitals WHERE networkId = ? ORDER BY tier, name",
  ),
  upsertHospital: database.prepare(`
    INSERT INTO hospitals (id, networkId, name, tier, lat, lng, address)
    VALUES (@id, @networkId, @name, coalesce(@tier, 'regional'), @lat, @lng, coalesce(@address, ''))
    ON CONFLICT (networkId, name) DO UPDATE
    SET tier = coalesce(@tier, tier), lat = @lat, lng = @lng, address = coalesce(@address, address)`),
  listServiceAreas: database.prepare(
    "SELECT id, displayPolygon FROM serviceAreas WHERE networkId = ?",
  ),
  deleteServiceAreas: database.prepare(
    "DELETE FROM serviceAreas WHERE networkId = ?",
  ),
  insertServiceArea: database.prepare(`
    INSERT INTO serviceAreas (id, networkId, west, south, east, north, displayPolygon, polygon)
    VALUES (@id, @networkId, @west, @south, @east, @north, @displayPolygon, @polygon)`),
});
