import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollContent } from '@/components/layout/scroll_content';
import { TabScreen } from '@/components/layout/tab_screen';
import { EmptyState } from '@/components/states/empty_state';
import { PermissionState } from '@/components/states/permission_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useUpdateLocationMutation } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useLayout } from '@/hooks/use_layout';
import { NearbyPeople } from './nearby_people';
import { useMapPosition, type MapPositionState } from './use_map_position';
import { VisibilitySwitch } from './visibility_switch';

const LOCATION_REASON = "The map needs your location to find people around you. Looking doesn't make you visible.";

function NoPositionState({
  status,
  onRequest,
}: {
  status: MapPositionState['status'];
  onRequest: () => void;
}): ReactElement {
  if (status === 'locating') return <RowsSkeleton bannerHeight={240} leading="avatar" />;
  if (status === 'denied')
    return <PermissionState title="Location is off" reason={LOCATION_REASON} onRetry={onRequest} />;
  if (status === 'unrequested') {
    return (
      <EmptyState
        illustration="worldMap"
        title="See who's around"
        hint={LOCATION_REASON}
        action={{ label: 'Use my location', icon: 'navigate', onPress: onRequest }}
      />
    );
  }
  return (
    <EmptyState
      illustration="satelliteAntenna"
      title="We couldn't find you"
      hint="Check that location services are switched on."
      action={{ label: 'Retry', icon: 'refresh', variant: 'tonal', onPress: onRequest }}
    />
  );
}

export function MapScreen(): ReactElement {
  const { mapVisible } = useAccount();
  const { tabBarInset } = useLayout();
  const { positionState, requestPosition } = useMapPosition();
  const [updateLocation] = useUpdateLocationMutation();
  const position = positionState.status === 'found' ? positionState.position : null;
  useEffect(() => {
    if (mapVisible && position) void updateLocation({ body: position });
  }, [mapVisible, position, updateLocation]);

  const visibilitySwitch = <VisibilitySwitch requestPosition={requestPosition} />;
  return (
    <TabScreen title="Nearby">
      {position ? (
        <NearbyPeople position={position} listHeader={visibilitySwitch} />
      ) : (
        <ScrollContent>
          {visibilitySwitch}
          <NoPositionState status={positionState.status} onRequest={requestPosition} />
          <View style={{ height: tabBarInset }} />
        </ScrollContent>
      )}
    </TabScreen>
  );
}
