mod audit;
mod tags;
mod values;
