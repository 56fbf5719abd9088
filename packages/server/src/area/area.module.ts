// Loads the area of AREA_DIRECTORY at start.
import { Module } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { AreaController } from './area.controller.js';
import { AreaService } from './area.service.js';

@Module({
  controllers: [AreaController],
  providers: [
    {
      provide: AreaService,
      inject: [AppConfig],
      useFactory: (config: AppConfig) => new AreaService(config.areaDirectory),
    },
  ],
  exports: [AreaService],
})
export class AreaModule {}
