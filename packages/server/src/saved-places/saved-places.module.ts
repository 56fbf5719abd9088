// Addresses that riders save, such as Home and Work.
import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { SavedPlacesController } from './saved-places.controller.js';
import { SavedPlacesRepository } from './saved-places.repository.js';
import { SavedPlacesService } from './saved-places.service.js';

@Module({
  imports: [UsersModule],
  controllers: [SavedPlacesController],
  providers: [SavedPlacesService, SavedPlacesRepository],
  exports: [SavedPlacesService],
})
export class SavedPlacesModule {}
