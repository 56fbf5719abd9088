// Routes of the signed-in rider's saved places.
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Patch,
  Post,
} from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import {
  NoContent,
  ResponseSchema,
} from '../common/response-schema.decorator.js';
import {
  type SavedPlace,
  type SavedPlaceInput,
  savedPlaceInputSchema,
  savedPlaceSchema,
  type SavedPlaceUpdate,
  savedPlaceUpdateSchema,
} from './saved-places.dto.js';
import { SavedPlacesService } from './saved-places.service.js';

@Controller('saved-places')
@RateLimit('user')
export class SavedPlacesController {
  constructor(private readonly savedPlacesService: SavedPlacesService) {}

  @Get()
  @ResponseSchema(savedPlaceSchema, { isArray: true })
  listSavedPlaces(
    @CurrentSession() session: AuthenticatedSession
  ): Promise<SavedPlace[]> {
    return this.savedPlacesService.listPlaces(session.userId);
  }

  @Post()
  @ResponseSchema(savedPlaceSchema, { status: HttpStatus.CREATED })
  createSavedPlace(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: savedPlaceInputSchema }) input: SavedPlaceInput
  ): Promise<SavedPlace> {
    return this.savedPlacesService.createPlace(session.userId, input);
  }

  @Patch(':id')
  @ResponseSchema(savedPlaceSchema)
  updateSavedPlace(
    @CurrentSession() session: AuthenticatedSession,
    @IdParam() placeId: string,
    @Body({ schema: savedPlaceUpdateSchema }) update: SavedPlaceUpdate
  ): Promise<SavedPlace> {
    return this.savedPlacesService.updatePlace(session.userId, placeId, update);
  }

  @Delete(':id')
  @NoContent()
  deleteSavedPlace(
    @CurrentSession() session: AuthenticatedSession,
    @IdParam() placeId: string
  ): Promise<void> {
    return this.savedPlacesService.deletePlace(session.userId, placeId);
  }
}
