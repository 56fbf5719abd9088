// Decides whether this instance can serve. An outage of dispatch, the
// processor or SMTP affects all instances alike, so none of them is checked.
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Database } from '../database/database.js';
import { PubSubService } from '../database/pub-sub.service.js';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly pubSubService: PubSubService
  ) {}

  async assertReady(): Promise<void> {
    if (!this.pubSubService.isListening) {
      throw new ApiException(
        'service_unavailable',
        'The LISTEN connection is down'
      );
    }
    try {
      await this.database.execute('select 1');
    } catch (error) {
      throw new ApiException(
        'service_unavailable',
        'The database does not answer',
        {},
        { cause: error }
      );
    }
  }
}
