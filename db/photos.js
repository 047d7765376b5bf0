import { queuePictures } from './pictures';
import { editRecord } from './records';

export async function addPhoto(sql, id, jobId, phase) {
  await queuePictures(sql, 'upload', 'photo', [id]);
  await editRecord(sql, 'photo', id, { jobId, phase, takenAt: sql.timestamp() });
}

export const removePhoto = (sql, id) => editRecord(sql, 'photo', id, { deleted: true });
