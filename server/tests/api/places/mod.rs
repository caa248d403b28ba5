mod detail;
mod explore;
mod overpass;
