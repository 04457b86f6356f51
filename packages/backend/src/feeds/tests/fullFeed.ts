import { feedFiles } from "../../../test/feedFiles";

/** A small feed with every table that is read. No cell holds a comma or a quote. */
export const FULL_FEED = feedFiles({
  runs: ["20260401", "20270331"],
  stops: {
    S: { stop_name: "中央駅", location_type: 1 },
    A: { stop_name: "1", parent_station: "S", zone_id: "a", stop_lat: 35.0001 },
    B: { stop_name: "本町", zone_id: "b" },
    C: { stop_name: "港", zone_id: "c", platform_code: "2" },
  },
  lines: { 1: { route_short_name: "港０１" }, 2: { route_type: 2 } },
  trips: [
    "1 service_id=weekday block_id=x shape_id=s trip_headsign=港: A 08:05, B pickup_type=3, C 08:25",
    "1 service_id=sunday jp_trip_desc=冬期運休: A 09:05, B 09:15-09:17 stop_headsign=港方面, C 09:30",
    "1 service_id=weekday block_id=x direction_id=1: C 08:25, B 08:35 drop_off_type=1, A 08:45",
    "1: A 23:55, B 24:05, C 24:20",
    "2: C 06:00, A 06:10",
  ],
  files: {
    "feed_info.txt":
      "feed_publisher_name,feed_start_date,feed_end_date\n試験市,20260401,20270131\n",
    "attributions.txt": "organization_name,is_producer\n試験協議会,1\n",
    "calendar_dates.txt":
      "service_id,date,exception_type\nweekday,20260504,2\nweekday,20260505,2\nsunday,20260504,1\n",
    "frequencies.txt": "trip_id,start_time,end_time,headway_secs\nt5,06:00:00,07:00:00,1200\n",
    "transfers.txt": "from_stop_id,to_stop_id,transfer_type,min_transfer_time\nS,S,2,300\nC,C,3,\n",
    "translations.txt": "trans_id,lang,translation\n港,ja-Hrkt,みなと\n本町,en,Hommachi\n",
    "fare_attributes.txt": "fare_id,price,currency_type\nnear,200,JPY\nfar,1100,JPY\n",
    "fare_rules.txt": "fare_id,route_id,origin_id,destination_id\nnear,1,a,b\nfar,1,a,c\nfar,2,,\n",
    "shapes.txt":
      "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,35,135,1\ns,35.03,135.001,2\ns,35.06,135,3\n",
  },
});
