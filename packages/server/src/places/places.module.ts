// Address search and reverse geocoding.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { PlacesController } from './places.controller.js';
import { PlacesService } from './places.service.js';

@Module({
  imports: [AreaModule],
  controllers: [PlacesController],
  providers: [PlacesService],
})
export class PlacesModule {}
